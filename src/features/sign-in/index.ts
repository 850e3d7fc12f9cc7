export {useEmailCodeForm, type EmailCodeForm} from './hooks/useEmailCodeForm';
export {useEmailForm} from './hooks/useEmailForm';
export {addBreakOpportunities, MAX_EMAIL_LENGTH} from './model/emailAddress';
export {SignInOptions} from './ui/SignInOptions';
