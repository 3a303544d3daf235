import isEqual from 'lodash/isEqual';
import { useEffect, useRef } from 'react';
import { getWeightSuggestions } from '../utils/wantedPostForm';

const WEIGHT_FIELD_NAMES = ['entryWeightLb', 'targetWeightLb'];

/**
 * Fills the Wanted form's barn types and duration as the weights are typed. A field is filled only
 * while it is empty or holds the last suggestion, so the member's own entry is never replaced.
 */
export function useWeightSuggestions({ subscribe, getValues, setValue, clearErrors }) {
  const lastSuggestionsRef = useRef({});

  useEffect(() => {
    const applySuggestions = ({ name: changedName, values }) => {
      if (!WEIGHT_FIELD_NAMES.includes(changedName)) return;
      for (const [name, suggestion] of Object.entries(getWeightSuggestions(values) ?? {})) {
        const input = getValues(name);
        const isReplaceable =
          input.length === 0 || isEqual(input, lastSuggestionsRef.current[name]);
        if (!isReplaceable) continue;
        lastSuggestionsRef.current[name] = suggestion;
        setValue(name, suggestion);
        clearErrors(name);
      }
    };

    return subscribe({ formState: { values: true }, callback: applySuggestions });
  }, [subscribe, getValues, setValue, clearErrors]);
}
