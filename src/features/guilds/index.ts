export {useGuildNavigation} from './hooks/useGuildNavigation';
export {
  useInvitationListener,
  useOpenPendingInvitation,
} from './hooks/useInvitationLinks';
export {useStrongestCategory} from './hooks/useStrongestCategory';
export {describeJoinFailure, describeRefusal} from './model/guildFailures';
export {invitationSlice} from './model/invitationSlice';
export {CardRow} from './ui/CardRow';
export {Footnote} from './ui/Footnote';
export {GuildActionsButton} from './ui/GuildActionsButton';
export {GuildGoneView} from './ui/GuildGoneView';
export {GuildLoader} from './ui/GuildLoader';
export {GuildNameForm} from './ui/GuildNameForm';
export {RemoveGuildMemberSheet} from './ui/RemoveGuildMemberSheet';
export {RowsSkeleton} from './ui/RowsSkeleton';
export {ShareCodeButton} from './ui/ShareCodeButton';
export {StaleDataBar} from './ui/StaleDataBar';
