export {
  useInvitationListener,
  useOpenPendingInvitation,
} from './hooks/useInvitationLinks';
export {invitationSlice} from './model/invitationSlice';
