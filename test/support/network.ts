import axios, { type AxiosAdapter, AxiosError } from 'axios';

/** Until mocks are restored, a newly rendered app gets no response to its first POST to `path`. */
export function dropFirstResponse(path: string): void {
  const sendRequest = axios.getAdapter(axios.defaults.adapter);
  let hasDropped = false;
  const adapter: AxiosAdapter = async (config) => {
    const response = await sendRequest(config);
    if (hasDropped || config.method !== 'post' || !config.url?.endsWith(path)) return response;
    hasDropped = true;
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  };
  jest.spyOn(axios, 'getAdapter').mockReturnValue(adapter);
}
