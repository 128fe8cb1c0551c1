import {Modal} from 'react-native';

import {ScreenFrame} from './ScreenFrame';

/** A whole screen over a form, which keeps what has been typed into it. */
export const ModalScreen = ({title, onBack, children}) => (
  <Modal statusBarTranslucent aria-label={title} onRequestClose={onBack}>
    <ScreenFrame title={title} onBack={onBack}>
      {children}
    </ScreenFrame>
  </Modal>
);
