import './accessibility/forms';
import './accessibility/account';
import './accessibility/library';
import './accessibility/team';
import './accessibility/phone';
import './accessibility/submissions';
