import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import mapValues from 'lodash/mapValues';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { ApiError } from '../api/ApiError';
import { useServices } from '../services/ServicesContext';
import { getErrorMessage } from '../utils/errorMessages';
import { applyFieldRules } from '../utils/fieldRules';
import { getZipCodeQueryKey } from './useZipCode';

/** Returned by `onSubmit` when the user backed out of a confirmation. The draft stays unsaved. */
export const SUBMIT_CANCELLED = Symbol('SUBMIT_CANCELLED');

/**
 * react-hook-form with this app's validation and submit handling.
 *
 * @param {object} options
 * @param {object} options.defaultValues Values as the fields show them.
 * @param {object} [options.rules] Rules from utils/fieldRules by field name. A field without one
 *   passes through unchanged.
 * @param {(values: object) => object | undefined} [options.validate] Cross-field messages by field
 *   name. It runs on the parsed values once every rule passes.
 * @param {(values: object, idempotencyKey: string) => unknown} options.onSubmit Receives the parsed
 *   values. The key stays the same until a submit succeeds, so a retry creates no second record.
 * @param {(result: unknown) => void} [options.onSuccess] May navigate without a discard prompt.
 * @param {Record<string, string>} [options.errorFields] The field for each API error code that
 *   arrives without one.
 */
export function useDraftForm({
  defaultValues,
  rules = {},
  validate,
  onSubmit,
  onSuccess,
  errorFields = {},
}) {
  const queryClient = useQueryClient();
  const { crashReporter } = useServices();
  const [fieldNodes] = useState(() => new Map());
  const idempotencyKeyRef = useRef(null);
  const savedValuesRef = useRef(null);

  const isUnknownZip = (zip) => queryClient.getQueryData(getZipCodeQueryKey(zip)) === null;

  const resolver = (inputs) => {
    const { values, messages } = applyFieldRules(inputs, rules, validate, { isUnknownZip });
    return { values, errors: mapValues(messages, (message) => ({ type: 'rule', message })) };
  };

  const form = useForm({ defaultValues, resolver, shouldFocusError: false });

  const showSubmitError = (error) => {
    if (!(error instanceof ApiError)) crashReporter.captureException(error);
    const fieldName = errorFields[error.code] ?? error.field;
    const errorName = fieldNodes.get(fieldName) ? fieldName : 'root.submit';
    form.setError(errorName, { type: 'server', message: getErrorMessage(error) });
  };

  const submitValues = async (values) => {
    idempotencyKeyRef.current ??= randomUUID();
    try {
      const result = await onSubmit(values, idempotencyKeyRef.current);
      if (result === SUBMIT_CANCELLED) return;
      idempotencyKeyRef.current = null;
      savedValuesRef.current = JSON.stringify(form.getValues());
      onSuccess?.(result);
    } catch (error) {
      showSubmitError(error);
    }
  };

  const submit = () => {
    if (form.formState.isSubmitting) return undefined;
    Keyboard.dismiss();
    return form.handleSubmit(submitValues)();
  };

  const isSaved = () => savedValuesRef.current === JSON.stringify(form.getValues());

  return { ...form, submit, isSaved, fieldNodes };
}
