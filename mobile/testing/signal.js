import axios from 'axios';

const overHttp = axios.getAdapter('http');

/** An axios adapter on which no request leaves, and no answer arrives, without a signal. */
export const overSignal = hasSignal => async config => {
  const requireSignal = () => {
    if (!hasSignal()) {
      throw new axios.AxiosError('Network Error', 'ERR_NETWORK', config);
    }
  };
  requireSignal();
  const response = await overHttp(config);
  requireSignal();
  return response;
};
