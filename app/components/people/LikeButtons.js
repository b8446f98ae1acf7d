import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import RoundButton from '../RoundButton';

/** Like and Super like for a person's card. `onLike(card, kind)` resolves when the server has answered. */
export default function LikeButtons({ card, onLike, size }) {
  const { t } = useTranslation();
  const [sending, setSending] = useState(null);
  const given = { like: card.my_like === 'like' || card.my_like === 'super', super: card.my_like === 'super' };
  const press = async (kind) => {
    if (given[kind] || sending) return;
    setSending(kind);
    await onLike(card, kind);
    setSending(null);
  };
  return Object.entries({ like: 'heart', super: 'star' }).map(([kind, icon]) => (
    <RoundButton
      key={kind}
      size={size}
      icon={given[kind] ? icon : `${icon}-outline`}
      kind={given[kind] ? 'primary' : 'white'}
      label={t(given[kind] ? `match.given.${kind}` : `match.${kind}`)}
      busy={sending === kind}
      onPress={() => press(kind)}
    />
  ));
}
