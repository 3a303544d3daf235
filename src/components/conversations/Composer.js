import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES, SPACING, TYPOGRAPHY } from '../../theme';
import ActionBar from '../ActionBar';
import BareTextInput from '../forms/BareTextInput';
import InputBox from '../forms/InputBox';
import IconButton from '../IconButton';
import Text from '../Text';

const MAX_VISIBLE_LINE_COUNT = 4;

/** `draft` is the result of `useMessageDraft`. */
export default function Composer({ draft, onSend }) {
  const { text, error, changeText, sendDraft } = draft;
  const [isFocused, setIsFocused] = useState(false);

  const handleSend = async () => {
    await sendDraft();
    onSend();
  };

  return (
    <ActionBar>
      {error && (
        <Text role="alert" variant="caption" color={COLORS.dangerText}>
          {error}
        </Text>
      )}
      <View style={styles.row}>
        <InputBox isFocused={isFocused} isInvalid={Boolean(error)} style={styles.box}>
          <BareTextInput
            multiline
            aria-label="Message"
            placeholder="Message"
            value={text}
            onChangeText={changeText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={styles.input}
          />
        </InputBox>
        <IconButton
          variant="primary"
          icon="send"
          label="Send"
          onPress={handleSend}
          style={styles.sendButton}
        />
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  box: { flex: 1, paddingVertical: SPACING.xs, borderRadius: RADII.sheet },
  input: {
    minHeight: 0,
    maxHeight: TYPOGRAPHY.body.lineHeight * MAX_VISIBLE_LINE_COUNT + SPACING.sm * 2,
    paddingVertical: SPACING.sm,
  },
  sendButton: { width: SIZES.control, height: SIZES.control },
});
