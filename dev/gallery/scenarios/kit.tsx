import {
  CategoryPickerSheet,
  CategoryTile,
  StatMeter,
  TierBadge,
  TierEmblem,
  TierLabel,
  tiers,
} from '../../../src/entities/rating';
import {ApiError, type ApiErrorCode} from '../../../src/shared/api';
import {
  Avatar,
  Button,
  CodeDisplay,
  Confetti,
  ConfirmSheet,
  ErrorView,
  LevelRing,
  ListGroup,
  ListRow,
  Logo,
  LogoMark,
  MemberBadge,
  NavBar,
  Notice,
  Pill,
  PopIn,
  Rays,
  Screen,
  Skeleton,
  SkeletonBlock,
  Switch,
  TextField,
} from '../../../src/shared/ui';
import type {Scenario} from '../scenario';
import {ignoreEvent} from './kit/ignoreEvent';
import {Showcase, ShowcaseRow} from './kit/Showcase';

function defineErrorScenario(name: string, code: ApiErrorCode): Scenario {
  return {
    name: `kit/${name}`,
    render: () => (
      <Screen>
        <ErrorView
          error={new ApiError(code, name)}
          message="We couldn’t load your challenges."
          onRetry={ignoreEvent}
        />
      </Screen>
    ),
  };
}

export const scenarios: Scenario[] = [
  {
    name: 'kit/controls',
    render: () => (
      <Showcase>
        <Button
          label="Share code"
          icon="export-variant"
          onPress={ignoreEvent}
        />
        <Button label="Open guild" kind="secondary" onPress={ignoreEvent} />
        <Button
          label="Keep going with Membership"
          kind="gold"
          icon="star-four-points"
          onPress={ignoreEvent}
        />
        <Button
          label="Delete account"
          kind="danger"
          isLoading
          onPress={ignoreEvent}
        />
        <Button label="Continue" isDisabled onPress={ignoreEvent} />
        <Button label="Restore purchases" kind="ghost" onPress={ignoreEvent} />
        <CodeDisplay label="Guild code" code="K7QM4X" />
        <TextField label="Add a note" hint="0 / 500" multiline />
        <Notice
          tone="danger"
          title="The purchase didn’t go through"
          message="Your payment method was declined."
        />
      </Showcase>
    ),
  },
  {
    name: 'kit/content',
    render: () => (
      <Showcase>
        <ListGroup title="Reminder">
          <ListRow
            icon="account-edit"
            tone="primary"
            title="Display name"
            value="maya_k"
            onPress={ignoreEvent}
          />
          <ListRow
            icon="bell-ring"
            tone="accent"
            title="Daily reminder"
            detail="One nudge a day, never more"
            trailing={
              <Switch label="Daily reminder" isOn onChange={ignoreEvent} />
            }
          />
          <ListRow
            icon="trash-can"
            tone="danger"
            title="Delete account"
            onPress={ignoreEvent}
          />
          <ListRow
            leading={<CategoryTile category="history" />}
            title="History"
            trailing={<StatMeter rating={1512} />}
          />
          <ListRow
            leading={<CategoryTile category="music" isUnrated />}
            title="Music"
            trailing={<StatMeter rating={null} />}
          />
        </ListGroup>
        <ShowcaseRow>
          <Logo size={52} />
          <LogoMark size={52} color="primary" />
          <Avatar id="maya" name="maya_k" size={52} />
          <MemberBadge memberNumber={1042} />
          <Pill label="Owner" tone="accent" size="small" />
          <Pill
            label="Your answers are saved"
            tone="success"
            icon="shield-check"
          />
          {tiers.map(tier => (
            <TierLabel key={tier} tier={tier} />
          ))}
        </ShowcaseRow>
        <Skeleton>
          <SkeletonBlock height={48} radius={16} />
        </Skeleton>
      </Showcase>
    ),
  },
  {
    name: 'kit/stage',
    render: () => (
      <Screen background="stage">
        <Rays />
        <NavBar
          leading="close"
          title="Tuesday Quiz Club"
          subtitle="14 members"
          isOnStage
          onLeadingPress={ignoreEvent}
        />
        <Showcase>
          <ShowcaseRow>
            <Confetti />
            <PopIn>
              <TierEmblem tier="hard" size={200} />
            </PopIn>
          </ShowcaseRow>
          <ShowcaseRow>
            <LevelRing
              id="maya"
              name="maya_k"
              size={72}
              level={35}
              progress={0.48}
            />
            {tiers.map(tier => (
              <TierBadge key={tier} tier={tier} />
            ))}
          </ShowcaseRow>
          <ShowcaseRow>
            <Button
              label="Show all"
              kind="ghostOnStage"
              onPress={ignoreEvent}
            />
            <Button
              label="Restore"
              kind="ghostOnStage"
              isDisabled
              onPress={ignoreEvent}
            />
          </ShowcaseRow>
        </Showcase>
      </Screen>
    ),
  },
  {
    name: 'kit/category-picker',
    render: () => (
      <CategoryPickerSheet
        isVisible
        title="Rank by subject"
        selectedCategory="mathematics"
        onSelect={ignoreEvent}
        onDismiss={ignoreEvent}
      />
    ),
  },
  {
    name: 'kit/confirmation-failed',
    render: () => (
      <ConfirmSheet
        isVisible
        icon="trash-can"
        title="Delete your account?"
        message="This can’t be undone."
        errorMessage="Check your connection and try again."
        confirmLabel="Delete account"
        onConfirm={ignoreEvent}
        onDismiss={ignoreEvent}
      />
    ),
  },
  defineErrorScenario('error-timeout', 'timeout'),
  defineErrorScenario('error-offline', 'network_unavailable'),
  defineErrorScenario('error-other', 'internal_error'),
];
