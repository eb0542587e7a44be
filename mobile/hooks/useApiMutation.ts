import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { describeError } from '../locales/errorTexts';
import type { ApiClient } from '../services/apiClient';
import { RequestError, toRequestError } from '../services/requestError';
import { useAdapters } from './useAdapters';
import { useApi } from './useApi';
import { useIsMounted } from './useIsMounted';
import { useTranslation } from './useTranslation';

interface ApiMutationOptions<Reply, Variables> {
  sendRequest: (api: ApiClient, variables: Variables) => Promise<Reply>;
  /** Updates the cache. It runs even if the screen has closed. */
  onSuccess?: (reply: Reply, variables: Variables) => unknown;
}

/** The part of a form that reacts to the outcome of its request. */
export interface SubmittedForm {
  /** Repeats the latest submission with the current values. */
  resubmitForm: () => void;
  /** Shows a refusal beside the field that it names, or else in a toast. */
  showRefusal: (error: RequestError) => void;
  /** Runs when the server has accepted the values, even if the form has closed. */
  discardDraft?: () => void;
}

interface MutateOptions<Reply> {
  /** The form that supplied the variables. */
  form?: SubmittedForm;
  /** Runs only while the calling component is mounted. */
  onSuccess?: (reply: Reply) => void;
  /** Shows a refusal in place. Without it or `form`, or after the caller has unmounted, the reason appears in a toast. */
  onRefusal?: (error: RequestError) => void;
}

export interface ApiMutation<Reply, Variables = void> {
  /** Does nothing while an earlier call is pending. */
  mutate: (variables: Variables, options?: MutateOptions<Reply>) => void;
  isPending: boolean;
  /** The variables of the latest call. */
  variables: Variables | undefined;
}

/** `useMutation` with the app's failure handling: a network or server error shows the retry toast. */
export function useApiMutation<Reply, Variables = void>({
  sendRequest,
  onSuccess,
}: ApiMutationOptions<Reply, Variables>): ApiMutation<Reply, Variables> {
  const { t } = useTranslation();
  const { crashReporter, toast } = useAdapters();
  const isMounted = useIsMounted();
  const api = useApi();
  const mutation = useMutation({
    mutationFn: (variables: Variables) => sendRequest(api, variables),
    onSuccess,
  });
  // `isPending` changes on the next render, which is too late for a double tap.
  const isInFlight = useRef(false);

  function mutate(variables: Variables, options: MutateOptions<Reply> = {}): void {
    if (isInFlight.current) {
      return;
    }
    isInFlight.current = true;
    if (mutation.isError) {
      toast.dismissToast();
    }

    const { form, onRefusal = form?.showRefusal } = options;
    const onRetry = form?.resubmitForm ?? (() => mutate(variables, options));
    mutation
      .mutateAsync(variables, { onSuccess: options.onSuccess })
      .then(() => form?.discardDraft?.())
      .finally(() => (isInFlight.current = false))
      .catch((error: unknown) => showFailure(error, onRefusal, onRetry));
  }

  function showFailure(
    thrownValue: unknown,
    onRefusal: MutateOptions<Reply>['onRefusal'],
    onRetry: () => void,
  ): void {
    if (!(thrownValue instanceof RequestError)) {
      crashReporter.reportError(thrownValue);
    }
    const error = toRequestError(thrownValue);
    if (error.code === 'UNAUTHENTICATED') {
      // Sign-in replaces the screen and gives the reason.
      return;
    }
    if (!error.isRefusal && error.code !== 'RATE_LIMITED') {
      toast.showToast({ text: describeError(error), action: { label: t('common.retry'), onPress: onRetry } });
    } else if (onRefusal && isMounted()) {
      onRefusal(error);
    } else {
      toast.showToast({ text: describeError(error) });
    }
  }

  return { mutate, isPending: mutation.isPending, variables: mutation.variables };
}
