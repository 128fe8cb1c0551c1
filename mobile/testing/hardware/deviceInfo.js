export const getVersion = () => '1.0.0';
