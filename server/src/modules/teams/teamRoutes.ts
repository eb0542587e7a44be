import {
  createTeamSchema,
  idParamsSchema,
  memberIdSchema,
  memberSettingsSchema,
  teamSearchSchema,
  teamSettingsSchema,
} from '@cinque/core';
import { type Request, type Response, type Router } from 'express';

import type { ServiceContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { CREATIONS_PER_USER, limitUserRequests } from '../../http/requestLimits';
import {
  acceptJoinRequest,
  listJoinRequests,
  refuseJoinRequest,
  requestToJoin,
  withdrawJoinRequest,
} from './joinRequests';
import { appointCaptain, editMember, leaveTeam, removeMember } from './rosterService';
import type { MemberAction, TeamAction } from './teamAccess';
import { getTeamHistory } from './teamHistory';
import { listOwnTeams, searchTeams } from './teamLists';
import { createTeam, editTeam, getTeam, getTeamInvite, replaceTeamInviteCode } from './teamService';

export function addTeamRoutes(router: Router, context: ServiceContext): void {
  router.get('/me/teams', async (_request, response) => {
    response.json(await listOwnTeams(context, response.locals.userId));
  });

  router.get('/teams', async (request, response) => {
    response.json(await searchTeams(context, teamSearchSchema.parse(request.query)));
  });

  router.post('/teams', limitUserRequests(context, CREATIONS_PER_USER), async (request, response) => {
    const body = createTeamSchema.parse(request.body);
    response.status(201).json(await createTeam(context, { ...body, userId: response.locals.userId }));
  });

  router.get('/teams/:id', async (request, response) => {
    response.json(await getTeam(context, idParamsSchema.parse(request.params).id));
  });

  router.get('/teams/:id/history', async (request, response) => {
    response.json(await getTeamHistory(context, parseTeamAction(request, response)));
  });

  router.get('/teams/:id/invite', async (request, response) => {
    response.json(await getTeamInvite(context, parseTeamAction(request, response)));
  });

  router.put('/teams/:id', async (request, response) => {
    const body = teamSettingsSchema.parse(request.body);
    response.json(await editTeam(context, { ...body, ...parseTeamAction(request, response) }));
  });

  router.post('/teams/:id/invite-code', async (request, response) => {
    response.json(await replaceTeamInviteCode(context, parseTeamAction(request, response)));
  });
}

export function addJoinRequestRoutes(router: Router, context: ServiceContext): void {
  router.get('/teams/:id/join-requests', async (request, response) => {
    response.json(await listJoinRequests(context, parseTeamAction(request, response)));
  });

  router.post('/teams/:id/join-requests', async (request, response) => {
    response.json(await requestToJoin(context, parseTeamAction(request, response)));
  });

  router.delete('/teams/:id/join-requests/me', async (request, response) => {
    response.json(await withdrawJoinRequest(context, parseTeamAction(request, response)));
  });

  router.post('/teams/:id/join-requests/:memberId/acceptance', async (request, response) => {
    const body = memberSettingsSchema.parse(request.body);
    response.json(await acceptJoinRequest(context, { ...body, ...parseMemberAction(request, response) }));
  });

  router.post('/teams/:id/join-requests/:memberId/refusal', async (request, response) => {
    response.json(await refuseJoinRequest(context, parseMemberAction(request, response)));
  });
}

export function addRosterRoutes(router: Router, context: ServiceContext): void {
  router.delete('/teams/:id/members/me', async (request, response) => {
    const action = parseTeamAction(request, response);
    response.json(await runInTransaction(context, (transaction) => leaveTeam(transaction, action)));
  });

  router.put('/teams/:id/members/:memberId', async (request, response) => {
    const action = { ...memberSettingsSchema.parse(request.body), ...parseMemberAction(request, response) };
    response.json(await editMember(context, action));
  });

  router.delete('/teams/:id/members/:memberId', async (request, response) => {
    const action = parseMemberAction(request, response);
    response.json(await removeMember(context, action));
  });

  router.put('/teams/:id/captain', async (request, response) => {
    const action = { ...memberIdSchema.parse(request.body), ...parseTeamAction(request, response) };
    response.json(await appointCaptain(context, action));
  });
}

function parseTeamAction(request: Request, response: Response): TeamAction {
  return { userId: response.locals.userId, teamId: idParamsSchema.parse(request.params).id };
}

function parseMemberAction(request: Request, response: Response): MemberAction {
  return { ...parseTeamAction(request, response), ...memberIdSchema.parse(request.params) };
}
