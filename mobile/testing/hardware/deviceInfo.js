import {version} from '../../package.json';

export const getVersion = () => version;
