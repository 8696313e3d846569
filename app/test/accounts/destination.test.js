import { reconcileAddress, reconcileCity } from '../../src/utils/account/destination';

const CAIRO = { id: 'cairo', active: true };
const GIZA = { id: 'giza', active: true };
const HOME = { id: 'home', line: '14 Brazil St', cityId: CAIRO.id, city: CAIRO };
const OFFICE = { id: 'office', line: 'Pyramids Rd', cityId: GIZA.id, city: GIZA };
const CITY_CENTER = { city: CAIRO, point: null, address: null };
const AT_HOME = { ...CITY_CENTER, address: HOME };

test('a city that is no longer served clears the destination', () => {
  expect(reconcileCity(AT_HOME, [GIZA])).toEqual({ city: null, point: null, address: null });
});

test('a changed city replaces the saved one', () => {
  expect(reconcileCity(AT_HOME, [{ ...CAIRO, radiusKm: 40 }]).city.radiusKm).toBe(40);
});

test('an edited address replaces the saved one', () => {
  expect(reconcileAddress(AT_HOME, [{ ...HOME, line: '16 Brazil St' }]).address.line).toBe('16 Brazil St');
});

test('a deleted address falls back to the city center', () => {
  expect(reconcileAddress(AT_HOME, [OFFICE])).toEqual(CITY_CENTER);
});

test('a saved address in the city replaces the city center', () => {
  expect(reconcileAddress(CITY_CENTER, [OFFICE, HOME])).toEqual(AT_HOME);
});

test('a saved address supplies the city on a new device', () => {
  expect(reconcileAddress({ ...CITY_CENTER, city: null }, [OFFICE]).city).toBe(GIZA);
});

test('a saved address does not replace the location of the device', () => {
  expect(reconcileAddress({ ...CITY_CENTER, point: { lat: 30, lng: 31 } }, [HOME]).address).toBeNull();
});
