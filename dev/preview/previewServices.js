import { PreviewTimePicker } from './PreviewTimePicker';

const AUTH_TOKEN_KEY = 'preview:authToken';

const tokenStore = {
  getToken: async () => localStorage.getItem(AUTH_TOKEN_KEY),
  setToken: async (authToken) => localStorage.setItem(AUTH_TOKEN_KEY, authToken),
  clearToken: async () => localStorage.removeItem(AUTH_TOKEN_KEY),
};

async function downloadFile({ fileName, mimeType, content }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Replacements for the adapters whose native modules do not work in a browser. */
export const previewServices = {
  tokenStore,
  shareFile: downloadFile,
  deleteSharedFiles: async () => {},
  TimePicker: PreviewTimePicker,
};
