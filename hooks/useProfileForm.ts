import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isHandleFree, type ProfileInput } from '@/lib/account/profile';
import { displayNameRule, handleRule, suggestHandle } from '@/lib/account/rules';
import { services } from '@/lib/boot/services';
import { allValid, useRuledField } from './useRuledField';

const TYPING_PAUSE_MS = 300;

/** `unknown` is a handle that is not valid yet, or that could not be checked. Saving has the last word. */
type Availability = 'unknown' | 'checking' | 'free' | 'taken';

function useAvailability(handle: string | null): Availability {
  const [answer, setAnswer] = useState<{ handle: string; availability: Availability }>();
  useEffect(() => {
    if (!handle) return;
    const request = new AbortController();
    const timer = setTimeout(async () => {
      const availability = await isHandleFree(services(), handle, request.signal).then(
        (free): Availability => (free ? 'free' : 'taken'),
        (): Availability => 'unknown',
      );
      if (!request.signal.aborted) setAnswer({ handle, availability });
    }, TYPING_PAUSE_MS);
    return () => {
      clearTimeout(timer);
      request.abort();
    };
  }, [handle]);
  if (!handle) return 'unknown';
  return answer?.handle === handle ? answer.availability : 'checking';
}

export type ProfileForm = ReturnType<typeof useProfileForm>;

export function useProfileForm(saved: ProfileInput = { handle: '', displayName: '' }) {
  const { t } = useTranslation();
  const name = useRuledField(displayNameRule, saved.displayName);
  const handle = useRuledField(handleRule, saved.handle);
  const problem = handleRule.problem(handle.value);
  const availability = useAvailability(problem || handle.value === saved.handle ? null : handle.value);
  // A handle that is only too short so far is not a mistake yet.
  const mistake = availability === 'taken' ? 'account.invalid.handleTaken' : handle.value.length >= 3 && problem;

  function changeName(typed: string) {
    name.props.onChangeText(typed);
    if (!saved.handle && handle.props.value === suggestHandle(name.props.value))
      handle.props.onChangeText(suggestHandle(typed));
  }

  return {
    input: { handle: handle.value, displayName: name.value },
    changed: handle.value !== saved.handle || name.value !== saved.displayName,
    availability,
    check: () => allValid(name, handle) && availability !== 'taken',
    nameProps: { ...name.props, onChangeText: changeName },
    handleProps: { ...handle.props, error: mistake ? t(mistake) : handle.props.error },
  };
}
