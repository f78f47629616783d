import { getPersonName } from '../Core/contacts/contact';
import Avatar from './Avatar';
import IconCircle from './IconCircle';

export const KIND_TONES = {
  customer: 'primary',
  supplier: 'warning',
  employee: 'success',
};

/** A person's initials, or an icon for any other contact, in the tone of its kind. */
const ContactAvatar = ({ payload, size, variant }) => {
  if (!payload) {
    return <IconCircle icon="alert-outline" tone="danger" size={size} />;
  }
  const name = getPersonName(payload);
  const tone = KIND_TONES[payload.kind];
  return name ? (
    <Avatar name={name} tone={tone} size={size} variant={variant} />
  ) : (
    <IconCircle
      icon={payload.company ? 'domain' : 'account'}
      tone={tone}
      size={size}
    />
  );
};

export default ContactAvatar;
