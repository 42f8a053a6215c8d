/** Fetches every page after the stored cursor into a slice made by createHistorySlice. */
export function pullHistory(slice, fetchPage) {
  return async (dispatch, getState, { httpClient }) => {
    let page;
    do {
      page = await fetchPage(httpClient, getState()[slice.name].cursor);
      dispatch(slice.actions.pageReceived(page));
    } while (page.hasMore);
  };
}
