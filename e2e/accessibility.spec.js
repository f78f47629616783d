import './accessibility/library';
import './accessibility/phone';
import './accessibility/submissions';
