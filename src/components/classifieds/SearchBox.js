import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import contract from '../../api/contract.json';
import { COLORS, SIZES, SPACING } from '../../theme';
import BareTextInput from '../forms/BareTextInput';
import InputBox from '../forms/InputBox';
import Icon from '../Icon';
import Touchable from '../Touchable';

const DEBOUNCE_MS = 300;

/** Calls `onSearch(text)`, which must be stable, after each pause in typing. */
export default function SearchBox({ onSearch, style }) {
  const [text, setText] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const scheduleSearch = useMemo(() => debounce(onSearch, DEBOUNCE_MS), [onSearch]);

  useEffect(() => scheduleSearch.cancel, [scheduleSearch]);

  const handleChange = (nextText) => {
    setText(nextText);
    scheduleSearch(nextText);
  };

  const handleClear = () => {
    handleChange('');
    scheduleSearch.flush();
  };

  return (
    <InputBox isFocused={isFocused} style={[styles.box, style]}>
      <Icon name="magnify" color={COLORS.textSecondary} />
      <BareTextInput
        aria-label="Search classifieds"
        placeholder="Search"
        value={text}
        maxLength={contract.ClassifiedSearchText.maxLength}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={handleChange}
        onSubmitEditing={() => scheduleSearch.flush()}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {text !== '' && (
        <Touchable aria-label="Clear search" onPress={handleClear} style={styles.clear}>
          <Icon name="close-circle" size={20} color={COLORS.textSecondary} />
        </Touchable>
      )}
    </InputBox>
  );
}

const styles = StyleSheet.create({
  box: { gap: SPACING.sm, paddingRight: 0, backgroundColor: COLORS.card },
  clear: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
