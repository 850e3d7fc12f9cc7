import {closeCodes} from '../../../src/entities/guild/api/LiveConnection';
import {
  MAX_GUILD_MEMBERS,
  MAX_GUILDS_PER_USER,
} from '../../../src/entities/guild/model/guildLimits';
import {Refusal, type Routes} from '../route';
import type {ApiAccount, ApiState} from '../state';
import {closeLiveSockets, publishEvent} from './live';
import {type GuildRecord, hasGuildMember, listUserGuilds} from './state';
import {listCoverage, listEntries, toGuild, toGuildSummary} from './views';

interface GuildRequest {
  state: ApiState;
  account: ApiAccount;
  path: {guildId: string};
}

export const guildRoutes: Routes = {
  'GET /guilds': ({state, account: {user}}) => ({
    guilds: listUserGuilds(state.guilds, user.id).map(guild =>
      toGuildSummary(guild, user.id),
    ),
  }),

  'POST /guilds': ({state, account, body}) => {
    const guild: GuildRecord = {
      id: state.createId(),
      name: body.name,
      code: state.guilds.createCode(),
      createdAt: new Date().toISOString(),
      roster: [],
    };
    addGuildMember(state, guild, account);
    state.guilds.records.push(guild);
    return toGuild(guild);
  },

  'POST /guilds/join': ({state, account, body}) => {
    const guild = state.guilds.records.find(({code}) => code === body.code);
    if (!guild) {
      throw new Refusal('guild_code_not_found');
    }
    if (!hasGuildMember(guild, account.user.id)) {
      addGuildMember(state, guild, account);
    }
    return toGuild(guild);
  },

  'GET /guilds/{guildId}': request => toGuild(requireGuild(request)),

  'PATCH /guilds/{guildId}': request => {
    const guild = requireOwnedGuild(request);
    updateGuild(request.state, guild, {name: request.body.name});
    return toGuild(guild);
  },

  'POST /guilds/{guildId}/code': request => {
    const guild = requireOwnedGuild(request);
    updateGuild(request.state, guild, {
      code: request.state.guilds.createCode(),
    });
    return toGuild(guild);
  },

  'POST /guilds/{guildId}/leave': request =>
    removeGuildMember(
      request.state,
      requireGuild(request),
      request.account.user.id,
    ),

  'DELETE /guilds/{guildId}/members/{userId}': request =>
    removeGuildMember(
      request.state,
      requireOwnedGuild(request),
      request.path.userId,
    ),

  'GET /guilds/{guildId}/leaderboard': request => ({
    entries: listEntries(requireGuild(request), request.query.category),
  }),

  'GET /guilds/{guildId}/coverage': request => ({
    categories: listCoverage(requireGuild(request)),
  }),
};

export function removeGuildMember(
  state: ApiState,
  guild: GuildRecord,
  userId: string,
): void {
  const roster = guild.roster.filter(
    guildMember => guildMember.userId !== userId,
  );
  closeLiveSockets(
    state,
    closeCodes.notInGuild,
    subscription =>
      subscription.guildId === guild.id && subscription.userId === userId,
  );
  updateGuild(state, guild, {roster});
  state.guilds.records = state.guilds.records.filter(
    record => record.roster.length > 0,
  );
}

function addGuildMember(
  state: ApiState,
  guild: GuildRecord,
  {user}: ApiAccount,
): void {
  if (listUserGuilds(state.guilds, user.id).length >= MAX_GUILDS_PER_USER) {
    throw new Refusal('guild_limit_reached');
  }
  if (guild.roster.length >= MAX_GUILD_MEMBERS) {
    throw new Refusal('guild_full');
  }
  const guildMember = {
    userId: user.id,
    displayName: user.displayName ?? '',
    isMember: user.isMember,
    joinedAt: new Date().toISOString(),
    standings: {},
  };
  updateGuild(state, guild, {roster: [...guild.roster, guildMember]});
}

function updateGuild(
  state: ApiState,
  guild: GuildRecord,
  changes: Partial<GuildRecord>,
): void {
  Object.assign(guild, changes);
  publishEvent(state, {type: 'guild_changed', guildId: guild.id});
}

function requireGuild({state, account, path}: GuildRequest): GuildRecord {
  const guild = listUserGuilds(state.guilds, account.user.id).find(
    ({id}) => id === path.guildId,
  );
  if (!guild) {
    throw new Refusal('not_found');
  }
  return guild;
}

function requireOwnedGuild(request: GuildRequest): GuildRecord {
  const guild = requireGuild(request);
  if (toGuild(guild).ownerId !== request.account.user.id) {
    throw new Refusal('guild_owner_required');
  }
  return guild;
}
