import { searchPlaces } from './searchPlaces';
import { findNearestZip, findZipPlace } from './zipLookup';

function searchLabels(query: string): string[] {
  return searchPlaces(query).map(({ label }) => label);
}

describe('searchPlaces', () => {
  test.each([
    ['Portland', 'Portland, OR'],
    ['portland me', 'Portland, ME'],
    ['Portland, Maine', 'Portland, ME'],
    ['  CHICAGO, IL, USA ', 'Chicago, IL'],
    ['chi', 'Chicago, IL'],
    ['St Louis', 'St. Louis, MO'],
    ['saint louis', 'St. Louis, MO'],
    ['ft worth', 'Fort Worth, TX'],
    ['Port St. Lucie', 'Port Saint Lucie, FL'],
    ['mclean va', 'McLean, VA'],
    ['O’Fallon, MO', "O'Fallon, MO"],
    ['San José', 'San Jose, CA'],
    ['NYC', 'New York City, NY'],
    ['LA', 'Los Angeles, CA'],
    ['Washington, D.C.', 'Washington, DC'],
    ['Lexington', 'Lexington, KY'],
    ['Lakewood CO', 'Lakewood, CO'],
    ['Wicker Park, Chicago', 'Wicker Park'],
    ['02134', '02134'],
    ['60614-1234', '60614'],
    ['606141234', '60614'],
    ['Chicago, IL 60614', '60614'],
  ])('"%s" first suggests %s', (query, expectedLabel) => {
    expect(searchLabels(query)[0]).toBe(expectedLabel);
  });

  test('cities of one name are ordered by population', () => {
    expect(searchLabels('Springfield').slice(0, 3)).toEqual([
      'Springfield, MO',
      'Springfield, MA',
      'Springfield, IL',
    ]);
  });

  test('"St" matches both Saint and names that start with it', () => {
    expect(searchLabels('St')).toEqual(expect.arrayContaining(['St. Louis, MO', 'Stockton, CA']));
  });

  test('a ZIP prefix suggests residential ZIPs in order', () => {
    expect(searchLabels('6061')).toEqual(['60610', '60611', '60612', '60613', '60614']);
  });

  test('a large city is a circle that also lists its ZIPs', () => {
    expect(searchPlaces('Chicago')[0]).toMatchObject({
      radiusMi: 12,
      zips: expect.arrayContaining(['60614', '60615']),
    });
  });

  test('a small city is its residential ZIPs', () => {
    expect(searchPlaces('Evanston, IL')[0]).toMatchObject({
      radiusMi: null,
      zips: expect.arrayContaining(['60201', '60202']),
    });
  });

  test('a neighborhood is a one-mile circle that names its city', () => {
    expect(searchPlaces('Wicker Park')[0]).toMatchObject({ detail: 'Chicago, IL', radiusMi: 1 });
  });

  test.each(['', ' , ', 'zzzzzz', '00000', '.*', 'constructor'])('"%s" finds nothing', (query) => {
    expect(searchPlaces(query)).toEqual([]);
  });
});

describe('ZIP lookup', () => {
  test('a ZIP has its city and center', () => {
    expect(findZipPlace('98109')).toMatchObject({
      detail: 'Seattle, WA',
      center: { lat: 47.634, lng: -122.348 },
    });
  });

  test('an unknown ZIP is not found', () => {
    expect(findZipPlace('00000')).toBeNull();
  });

  test('a position at an office building with its own ZIP gets the surrounding ZIP', () => {
    expect(findNearestZip(40.7524, -73.9791)?.zips).toEqual(['10017']);
  });

  test('a position abroad has no nearest ZIP', () => {
    expect(findNearestZip(51.5, -0.12)).toBeNull();
  });
});
