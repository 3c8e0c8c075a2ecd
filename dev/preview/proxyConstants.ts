/** The preview server forwards requests under this path to the API. */
export const API_PATH = '/api';

/** While this cookie is "true", the preview server drops those requests. */
export const OFFLINE_COOKIE = 'waywell-preview-offline';
