// A typed client of the API, for Node.
import { clientOver, type Call, type Lang } from '@ohtli/contract';
import axios from 'axios';

export function apiClient(
  baseURL: string,
  token?: string,
  language: Lang = 'en'
): Call {
  const http = axios.create({
    baseURL,
    proxy: false,
    validateStatus: null,
    headers: {
      'Accept-Language': language,
      Authorization: token && `Bearer ${token}`,
    },
  });
  return clientOver((request) => http.request(request));
}
