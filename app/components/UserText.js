import { textDirection } from '../../rules/text';
import AppText from './AppText';

/** Text that a user wrote, running in its own direction. */
export default function UserText({ children, ...props }) {
  return (
    <AppText direction={textDirection(children ?? '')} {...props}>
      {children}
    </AppText>
  );
}
