import { View } from 'react-native';
import { t } from '../locales';
import { openOverlay } from '../stores/overlays';
import Button from './Button';
import Row from './Row';
import Sheet from './Sheet';

/** Offers `actions`, each `{ label, icon, detail?, danger?, onPress }`. Falsy entries are left out. */
export const showActions = ({ title, message, actions }) =>
  openOverlay((close) => (
    <Sheet title={title} message={message} onClose={close}>
      <View>
        {actions.filter(Boolean).map(({ onPress, ...action }) => (
          <Row
            key={action.label}
            {...action}
            onPress={() => {
              close();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  ));

/** Asks before something that cannot be undone, and resolves to the answer. */
export const askToConfirm = ({ title, message, confirmLabel, cancelLabel = t('common.cancel'), danger = true }) =>
  new Promise((resolve) => {
    const render = (close) => (
      <Sheet title={title} message={message} onClose={close}>
        <Button
          kind={danger ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={() => {
            resolve(true);
            close();
          }}
        />
        <Button kind="plain" label={cancelLabel} onPress={close} />
      </Sheet>
    );
    openOverlay(render, () => resolve(false));
  });
