import { createNetworkError, parseErrorResponse } from './ApiError';

// Long enough for 2 MB on a slow mobile network.
const UPLOAD_TIMEOUT_MS = 90_000;

interface UploadOptions {
  url: string;
  headers: Record<string, string>;
  formData: FormData;
  /** Receives the sent share of the body, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** POSTs through XMLHttpRequest, because fetch reports no progress. Resolves the response text. */
export function uploadFormData({ url, headers, formData, onProgress }: UploadOptions) {
  return new Promise<string>((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    request.timeout = UPLOAD_TIMEOUT_MS;
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0);
    request.onerror = request.ontimeout = () => reject(createNetworkError());
    request.onload = () => {
      if (request.status >= 200 && request.status < 300) {
        resolve(request.responseText);
      } else {
        reject(parseErrorResponse(request.status, request.responseText));
      }
    };
    request.send(formData);
  });
}
