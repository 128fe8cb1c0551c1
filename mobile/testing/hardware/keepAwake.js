// Stands in for @sayem314/react-native-keep-awake: one switch, which counts nothing.
let isOn = false;

export const activateKeepAwake = jest.fn(() => {
  isOn = true;
});

export const deactivateKeepAwake = () => {
  isOn = false;
};

export const isKeptAwake = () => isOn;
