import {Tappable} from './Tappable';
import {radius, themed} from '../src/theme';

export const Card = ({style, ...props}) => (
  <Tappable style={[useStyles().card, style]} {...props} />
);

const useStyles = themed(colors => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
}));
