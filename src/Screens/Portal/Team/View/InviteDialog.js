import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Banner from '../../../../Components/Banner';
import Dialog from '../../../../Components/Dialog';
import Select from '../../../../Components/Portal/Select';
import TextField from '../../../../Components/TextField';
import { inviteUsers } from '../../../../Controllers/team/invitations';
import {
  MAX_INVITATION_COUNT,
  parseEmailList,
} from '../../../../Core/team/emailList';
import useAction from '../../../../Hooks/useAction';
import useDiscardConfirmation from '../../../../Hooks/useDiscardConfirmation';
import useToast from '../../../../Hooks/useToast';
import { SUPPORTED_LANGUAGES } from '../../../../Locales';
import MembershipFields from './MembershipFields';

const MAX_NAMED_ENTRY_COUNT = 3;

const getListError = (t, { emails, invalidEntries }) => {
  if (invalidEntries.length > 0) {
    return t('invite.invalidEntries', {
      entries: invalidEntries.slice(0, MAX_NAMED_ENTRY_COUNT).join(', '),
    });
  }
  if (emails.length > MAX_INVITATION_COUNT) {
    return t('invite.tooMany', {
      maxCount: MAX_INVITATION_COUNT,
      emailCount: emails.length,
    });
  }
  return emails.length === 0 ? t('account:validation.email') : null;
};

const SkippedDialog = ({ result: { invitations, skipped }, onClose }) => {
  const { t } = useTranslation('team');

  return (
    <Dialog
      title={t('invite.sent', { count: invitations.length })}
      width={520}
      onClose={onClose}
      actions={[{ title: t('common:done'), onPress: onClose }]}
    >
      <Banner
        tone="warning"
        title={t('invite.skipped', { count: skipped.length })}
        message={skipped
          .map(({ email, reason }) => t(`invite.reasons.${reason}`, { email }))
          .join('\n')}
      />
    </Dialog>
  );
};

/** Invites one address or a pasted list, and names the addresses that the server skipped. */
const InviteDialog = ({ groups, onInvited, onClose }) => {
  const { t, i18n } = useTranslation('team');
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const [text, setText] = useState('');
  const [membership, setMembership] = useState({
    role: 'member',
    groupIds: [],
  });
  const [locale, setLocale] = useState(i18n.resolvedLanguage);
  const [isValidated, setIsValidated] = useState(false);
  const [partialResult, setPartialResult] = useState(null);
  const list = useMemo(() => parseEmailList(text), [text]);
  const listError = getListError(t, list);
  const confirmDiscard = useDiscardConfirmation(text.trim() !== '');

  const sending = useAction(async () => {
    setIsValidated(true);
    if (listError) {
      return;
    }
    const result = await dispatch(
      inviteUsers({ ...membership, emails: list.emails, locale }),
    );
    onInvited();
    if (result.skipped.length > 0) {
      setPartialResult(result);
    } else {
      onClose();
      showToast(t('invite.sent', { count: result.invitations.length }));
    }
  });

  if (partialResult) {
    return <SkippedDialog result={partialResult} onClose={onClose} />;
  }
  return (
    <Dialog
      title={t('invite.title')}
      message={t('invite.message')}
      width={520}
      error={sending.error}
      onClose={() => confirmDiscard(onClose)}
      actions={[
        { title: t('common:cancel'), onPress: onClose },
        {
          title: t('invite.submit', { count: Math.max(list.emails.length, 1) }),
          icon: 'send-outline',
          isLoading: sending.isPending,
          onPress: sending.run,
        },
      ]}
    >
      <TextField
        multiline
        label={t('invite.emails')}
        hint={t('invite.emailsHint', { maxCount: MAX_INVITATION_COUNT })}
        error={isValidated ? listError : null}
        value={text}
        onChangeText={setText}
        autoCapitalize="none"
        spellCheck={false}
      />
      <MembershipFields
        groups={groups}
        value={membership}
        onChange={setMembership}
      />
      <Select
        label={t('invite.language')}
        options={SUPPORTED_LANGUAGES.map(value => ({
          value,
          label: t(`common:language.${value}`),
        }))}
        value={locale}
        onChange={setLocale}
      />
    </Dialog>
  );
};

export default InviteDialog;
