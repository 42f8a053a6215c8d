/** Returns the URL of a videoPath, thumbPath or captionsPath. A paid video needs mediaToken. */
export function getMediaUrl(apiUrl, mediaPath, mediaToken) {
  const query = mediaToken ? `?token=${encodeURIComponent(mediaToken)}` : '';
  return `${apiUrl}/media/${encodeURIComponent(mediaPath)}${query}`;
}

export function getCoachPhotoUrl(apiUrl, coach) {
  return apiUrl + coach.photoUrl;
}
