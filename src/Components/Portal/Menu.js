import { useRef, useState } from 'react';
import IconButton from '../IconButton';
import OptionList from './OptionList';
import Popover from './Popover';

const WIDTH = 240;
const DESCRIBED_WIDTH = 360;

/**
 * A menu of `items` ({ title, description?, icon?, onPress, isDanger?, isDisabled?,
 * isSelected? }; falsy entries are skipped) behind an icon button or `renderTrigger`.
 */
const Menu = ({ label, items, icon = 'dots-horizontal', renderTrigger }) => {
  const anchorRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);
  const openMenu = () => setIsOpen(true);
  const options = isOpen
    ? items.filter(Boolean).map(item => ({ ...item, label: item.title }))
    : [];

  const handleSelect = option => {
    setIsOpen(false);
    option.onPress();
  };

  return (
    <>
      {renderTrigger ? (
        renderTrigger({ ref: anchorRef, onPress: openMenu, isOpen })
      ) : (
        <IconButton
          ref={anchorRef}
          icon={icon}
          size="small"
          label={label}
          aria-haspopup="menu"
          aria-expanded={isOpen}
          onPress={openMenu}
        />
      )}
      {isOpen && (
        <Popover
          anchorRef={anchorRef}
          label={label}
          width={
            options.some(option => option.description) ? DESCRIBED_WIDTH : WIDTH
          }
          onClose={() => setIsOpen(false)}
        >
          <OptionList
            role="menu"
            label={label}
            options={options}
            getIsSelected={option => Boolean(option.isSelected)}
            onSelect={handleSelect}
          />
        </Popover>
      )}
    </>
  );
};

export default Menu;
