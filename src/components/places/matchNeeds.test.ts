import {matchNeeds} from './matchNeeds';

test('a need that a stored place has no fact for is unknown', () => {
  const facts = [
    {criterionId: 'wheelchair_access', value: 'yes'},
    {criterionId: 'captions', value: 'no'},
    {criterionId: 'large_print', value: 'yes'},
  ];

  expect(matchNeeds(facts, ['wheelchair_access', 'captions', 'quiet_room'])).toEqual({
    metCriteriaIds: ['wheelchair_access'],
    unmetCriteriaIds: ['captions'],
    unknownCriteriaIds: ['quiet_room'],
  });
});
