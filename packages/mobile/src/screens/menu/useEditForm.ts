import { joiResolver } from '@hookform/resolvers/joi';
import type { ObjectSchema } from 'joi';
import { useState } from 'react';
import { type FieldValues, type Path, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useToast } from '../../components/Toast';
import { getErrorMessage } from '../../helpers/getErrorMessage';
import { ApiError } from '../../services/api/ApiError';

interface EditFormOptions<TValues> {
  schema: ObjectSchema<TValues>;
  /** The stored values. A change to them updates the fields that the user has not edited. */
  savedValues: TValues;
  saveValues: (values: TValues) => Promise<void>;
  successMessage: string;
}

/** A form over a stored record. A failed save keeps what was typed and says why. */
export function useEditForm<TValues extends FieldValues>({
  schema,
  savedValues,
  saveValues,
  successMessage,
}: EditFormOptions<TValues>) {
  const showToast = useToast();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { control, formState, handleSubmit, reset, setError, setFocus } = useForm<TValues>({
    resolver: joiResolver(schema),
    mode: 'onTouched',
    values: savedValues,
    resetOptions: { keepDirtyValues: true },
  });

  const showError = (error: unknown) => {
    const fieldErrors = Object.entries(error instanceof ApiError ? error.fields : {}).filter(
      ([name]) => name in savedValues,
    );
    fieldErrors.forEach(([name, [message]]) => setError(name as Path<TValues>, { message }));
    if (fieldErrors.length === 0) {
      setErrorMessage(`Not saved. ${getErrorMessage(error)}`);
    }
  };

  const submitForm = handleSubmit(async values => {
    setErrorMessage(null);
    Keyboard.dismiss();
    try {
      await saveValues(values);
      reset(values, { keepDirtyValues: false });
      showToast({ message: successMessage });
    } catch (error) {
      showError(error);
    }
  });

  return {
    control,
    setFocus,
    errorMessage,
    isDirty: formState.isDirty,
    isSaving: formState.isSubmitting,
    saveForm: () => void submitForm(),
  };
}
