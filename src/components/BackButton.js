import { useGoBack } from '../hooks/useGoBack';
import IconButton from './IconButton';

export default function BackButton({ variant, style }) {
  const goBack = useGoBack();

  return (
    <IconButton icon="arrow-left" label="Back" variant={variant} onPress={goBack} style={style} />
  );
}
