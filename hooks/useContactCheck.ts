import { useState } from 'react';
import { services } from '@/lib/boot/services';
import { deviceContacts, type ContactsAccess, type DeviceContacts } from '@/lib/device/contacts';
import { sha256 } from '@/lib/device/sha256';
import { checkContacts, type CheckOutcome } from '@/lib/people/contactMatching';
import { pastedContacts } from '@/lib/people/pastedContacts';
import { t } from '@/locales';
import { confirm } from '@/stores/promptStore';
import { useAction } from './useAction';
import { useHomeCountry } from './useHomeCountry';

interface ContactChecking {
  /** `pasted` stands in for the address book where there is none. */
  check(pasted: string): Promise<void>;
  /** From 0 to 1, and null while nothing is being checked. */
  progress: number | null;
  access: ContactsAccess;
}

/** Explains, then lets the system ask. */
async function askForAccess(contacts: DeviceContacts): Promise<ContactsAccess> {
  const explanation = {
    title: t('people.contacts.askTitle'),
    body: t('people.contacts.askBody'),
    action: t('common.continue'),
    dismissLabel: t('common.notNow'),
  };
  if ((await contacts.access()) === 'undetermined' && !(await confirm(explanation))) return 'undetermined';
  return contacts.requestAccess();
}

export function useContactCheck(onChecked: (outcome: CheckOutcome) => void): ContactChecking {
  const country = useHomeCountry() ?? '';
  const [access, setAccess] = useState<ContactsAccess>('undetermined');
  const [progress, setProgress] = useState<number | null>(null);

  const [check] = useAction(async (pasted: string) => {
    if (deviceContacts) {
      const given = await askForAccess(deviceContacts);
      setAccess(given);
      if (given === 'undetermined' || given === 'refused') return;
    }
    setProgress(0);
    const book = deviceContacts ?? pastedContacts(pasted);
    const checking = checkContacts(services(), { book, country, sha256, onProgress: setProgress });
    onChecked(await checking.finally(() => setProgress(null)));
  });
  return { check, progress, access };
}
