import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  isEmailAddress,
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
  validateNewPassword,
} from '../../Core/credentials';
import { MAX_PASSWORD_BYTES, MIN_PASSWORD_LENGTH } from '../../Core/limits';
import useAction from '../../Hooks/useAction';
import useErrorText from '../../Hooks/useErrorText';

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false };
const LIMITS = { minLength: MIN_PASSWORD_LENGTH, maxBytes: MAX_PASSWORD_BYTES };

// `validate` returns a key under account:validation; `errorCodes` are shown beside the field.
const FIELD_KINDS = {
  name: {
    validate: text => !text.trim() && 'required',
    inputProps: { maxLength: MAX_NAME_LENGTH },
  },
  email: {
    validate: text => !isEmailAddress(text.trim()) && 'email',
    errorCodes: ['email_taken'],
    inputProps: {
      ...VERBATIM_INPUT,
      icon: 'email-outline',
      inputMode: 'email',
      autoComplete: 'username',
      maxLength: MAX_EMAIL_LENGTH,
    },
  },
  password: {
    validate: text => !text && 'password',
    errorCodes: ['wrong_password'],
    inputProps: {
      isPassword: true,
      icon: 'lock-outline',
      autoComplete: 'current-password',
    },
  },
  newPassword: {
    validate: validateNewPassword,
    errorCodes: ['invalid_password'],
    hintKey: 'newPasswordHint',
    inputProps: {
      isPassword: true,
      icon: 'lock-outline',
      autoComplete: 'new-password',
    },
  },
  serverUrl: {
    validate: text => !text.trim() && 'serverUrl',
    errorCodes: ['server_url_invalid', 'https_required'],
    inputProps: { ...VERBATIM_INPUT, icon: 'server-outline', inputMode: 'url' },
  },
};

/**
 * State, validation and submission of an account form.
 * @param {Object<string, keyof FIELD_KINDS>} kindsByName The fields, in display order.
 * @param {(values: object) => Promise<any>} onSubmit Runs once every field is valid.
 * @param {object} [initialValues]
 * @returns {object} `getFieldProps(name)` gives TextField props; `error` is a
 *   failure that belongs to no field.
 */
const useAccountForm = (kindsByName, onSubmit, initialValues = {}) => {
  const { t } = useTranslation('account');
  const getErrorText = useErrorText();
  const inputRefs = useRef({});
  const [enteredValues, setEnteredValues] = useState(initialValues);
  const [isValidated, setIsValidated] = useState(false);
  const names = Object.keys(kindsByName);
  const values = Object.fromEntries(
    names.map(name => [name, enteredValues[name] ?? '']),
  );
  const getKind = name => FIELD_KINDS[kindsByName[name]];
  const getViolation = name => getKind(name).validate(values[name]);

  const submission = useAction(async (...args) => {
    setIsValidated(true);
    const invalidName = names.find(getViolation);
    if (invalidName) {
      inputRefs.current[invalidName]?.focus();
      return;
    }
    await onSubmit(values, ...args);
  });
  const refusedName = names.find(name =>
    getKind(name).errorCodes?.includes(submission.error?.code),
  );

  const getFieldError = name => {
    if (name === refusedName) {
      return getErrorText(submission.error);
    }
    const violation = isValidated && getViolation(name);
    return violation ? t(`validation.${violation}`, LIMITS) : null;
  };

  const getFieldProps = name => {
    const { inputProps, hintKey } = getKind(name);
    const nextName = names[names.indexOf(name) + 1];
    return {
      ...inputProps,
      ref: input => {
        inputRefs.current[name] = input;
      },
      value: values[name],
      error: getFieldError(name),
      hint: hintKey && t(hintKey, LIMITS),
      enterKeyHint: nextName ? 'next' : 'go',
      blurOnSubmit: !nextName,
      onSubmitEditing: () =>
        nextName ? inputRefs.current[nextName].focus() : submission.run(),
      onChangeText: text => {
        setEnteredValues(current => ({ ...current, [name]: text }));
        submission.clearError();
      },
    };
  };

  return {
    values,
    getFieldProps,
    refusedName,
    submit: submission.run,
    isPending: submission.isPending,
    error: refusedName ? null : submission.error,
    clearError: submission.clearError,
  };
};

export default useAccountForm;
