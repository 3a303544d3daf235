import { View } from 'react-native';
import MenuRow from './MenuRow';
import Sheet from './Sheet';

/** `actions` holds MenuRow props; falsy entries are skipped. The sheet closes before one runs. */
export default function ActionMenuSheet({ visible, title, actions, onClose }) {
  const handlePress = (action) => {
    onClose();
    action.onPress();
  };

  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <View>
        {actions.filter(Boolean).map((action) => (
          <MenuRow key={action.label} {...action} onPress={() => handlePress(action)} />
        ))}
      </View>
    </Sheet>
  );
}
