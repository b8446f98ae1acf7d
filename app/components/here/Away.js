import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useNoWall } from '../../hooks/useNoWall';
import StateScreen from '../StateScreen';

/** A state whose one action leads to the Here tab, whichever screen came before. */
export function BackToHere(props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const onPress = () => navigation.popTo('Tabs', { screen: 'Here' });
  return <StateScreen {...props} action={{ kind: 'soft', label: t('here.back'), onPress }} />;
}

/** Stands in for a screen that needs a venue. Its own words show only if the user really is outside every venue. */
export default function Away(outside) {
  const { state, ...why } = useNoWall();
  if (why.busy) return <StateScreen {...why} />;
  return <BackToHere {...(state === 'none' ? outside : why)} />;
}
