import isEqual from 'lodash/isEqual';
import { useEffect, useRef } from 'react';
import { getWeightSuggestions } from '../utils/wantedPostForm';

const WEIGHT_FIELD_NAMES = ['entryWeightLb', 'targetWeightLb'];
const EMPTY_INPUTS = { barnTypes: [], durationWeeks: '' };

/**
 * Fills the Wanted form's barn types and duration as the weights are typed. A field that was
 * prefilled, or that the member changed, no longer holds the last suggestion and is left alone.
 */
export function useWeightSuggestions({ subscribe, setValue, clearErrors }, { enabled }) {
  const lastSuggestionsRef = useRef({ ...EMPTY_INPUTS });

  useEffect(() => {
    if (!enabled) return undefined;

    const applySuggestions = ({ name: changedName, values }) => {
      if (!WEIGHT_FIELD_NAMES.includes(changedName)) return;
      for (const [name, suggestion] of Object.entries(getWeightSuggestions(values) ?? {})) {
        if (!isEqual(values[name], lastSuggestionsRef.current[name])) continue;
        lastSuggestionsRef.current[name] = suggestion;
        setValue(name, suggestion);
        clearErrors(name);
      }
    };

    return subscribe({ formState: { values: true }, callback: applySuggestions });
  }, [enabled, subscribe, setValue, clearErrors]);
}
