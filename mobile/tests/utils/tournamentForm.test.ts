import {
  buildPreviewPlan,
  countDaysToDeadline,
  findBracketFillingCount,
  getNewTournamentValues,
  shiftTournamentDates,
  toFormatSettings,
} from '../../utils/tournamentForm';

const THURSDAY_NOON = new Date('2027-01-14T11:00:00Z');
const DEFAULT_VALUES = getNewTournamentValues(THURSDAY_NOON);

describe('getNewTournamentValues', () => {
  it('starts on the first Saturday that is a week away, with the deadline the evening before', () => {
    expect(DEFAULT_VALUES).toMatchObject({
      startDate: '2027-01-23',
      registrationDeadline: { date: '2027-01-22', time: '20:00' },
    });
  });
});

describe('toFormatSettings', () => {
  it('drops the group settings of a knockout', () => {
    const settings = toFormatSettings({
      ...DEFAULT_VALUES,
      format: 'knockout',
      hasReturnLeg: true,
      bestNextPlacedCount: 2,
    });

    expect(settings).toMatchObject({
      legCount: 1,
      groupSize: null,
      advancePerGroup: null,
      bestNextPlacedCount: 0,
    });
  });

  it('gives the groups format one table by default', () => {
    expect(toFormatSettings({ ...DEFAULT_VALUES, format: 'groups' }).groupSize).toBeNull();
  });
});

describe('buildPreviewPlan', () => {
  it('limits the bracket to maxTeams when too many teams advance', () => {
    expect(buildPreviewPlan({ ...DEFAULT_VALUES, advancePerGroup: 64 })).toMatchObject({
      knockoutTeamCount: 8,
      matchCount: 19,
    });
  });
});

describe('findBracketFillingCount', () => {
  it('adds 2 best thirds to the top 2 of 3 groups', () => {
    expect(findBracketFillingCount({ ...DEFAULT_VALUES, maxTeams: 12 })).toBe(2);
  });

  it.each([
    ['the bracket has no byes', { maxTeams: 8 }],
    ['the groups have too few next-placed teams', { maxTeams: 20 }],
    ['the format has no groups', { maxTeams: 12, format: 'knockout' }],
  ] as const)('returns null if %s', (_description, overrides) => {
    expect(findBracketFillingCount({ ...DEFAULT_VALUES, ...overrides })).toBeNull();
  });
});

describe('countDaysToDeadline', () => {
  it('rounds 8 days and 8 hours to 8', () => {
    expect(countDaysToDeadline(DEFAULT_VALUES, THURSDAY_NOON)).toBe(8);
  });

  it('returns 0 after the deadline', () => {
    expect(countDaysToDeadline(DEFAULT_VALUES, new Date('2027-02-01T11:00:00Z'))).toBe(0);
  });
});

describe('shiftTournamentDates', () => {
  const chosenDeadline = { date: '2027-01-20', time: '12:00' };

  it('keeps the length across a clock change', () => {
    const values = { ...DEFAULT_VALUES, endDate: '2027-01-25' };

    expect(shiftTournamentDates(values, '2027-03-27', THURSDAY_NOON).endDate).toBe('2027-03-29');
  });

  it.each([
    [
      'moves the default deadline',
      DEFAULT_VALUES.registrationDeadline,
      '2027-02-06',
      { date: '2027-02-05', time: '20:00' },
    ],
    ['keeps a deadline that the user chose', chosenDeadline, '2027-02-06', chosenDeadline],
    [
      'moves a deadline that would follow the start',
      chosenDeadline,
      '2027-01-17',
      { date: '2027-01-16', time: '20:00' },
    ],
    [
      'keeps the deadline in the future for a start today',
      chosenDeadline,
      '2027-01-14',
      { date: '2027-01-14', time: '23:59' },
    ],
  ])('%s', (_description, registrationDeadline, startDate, expectedDeadline) => {
    const dates = shiftTournamentDates({ ...DEFAULT_VALUES, registrationDeadline }, startDate, THURSDAY_NOON);

    expect(dates.registrationDeadline).toEqual(expectedDeadline);
  });
});
