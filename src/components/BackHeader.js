import { StyleSheet, View } from 'react-native';
import BackButton from './BackButton';
import HeaderBar from './HeaderBar';
import Text from './Text';

export default function BackHeader({ title, subtitle, actions }) {
  return (
    <HeaderBar>
      <BackButton />
      <View style={styles.titles}>
        <Text variant="heading" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, marginLeft: 2 },
});
