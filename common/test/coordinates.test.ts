import { expect, it } from 'vitest';
import { parseCoordinates } from '../src/coordinates';

it.each([
  '41.2995, 69.2401',
  ' 41.2995 69.2401 ',
  '41,2995; 69,2401',
  '41,2995, 69,2401',
  '(41.2995,69.2401)',
  'https://maps.google.com/maps?q=41.2995,69.2401&ll=41.3,69.3&z=16',
  'https://www.google.com/maps/@41.2995,69.2401,17z',
  'https://www.google.com/maps/search/41.2995,+69.2401?entry=tts',
  'https://www.google.com/maps/place/Uy/@41.31,69.25,17z/data=!3m1!4b1!8m2!3d41.2995!4d69.2401',
  'https://www.google.com/maps/dir/?api=1&destination=41.2995%2C69.2401',
  'https://yandex.uz/maps/10335/tashkent/?ll=69.2401%2C41.2995&z=16',
  'https://yandex.ru/maps/?ll=69.25,41.31&pt=69.2401,41.2995',
  'https://yandex.uz/maps/?ll=69.25%2C41.31&whatshere%5Bpoint%5D=69.2401%2C41.2995',
  'https://2gis.uz/tashkent?m=69.2401%2C41.2995%2F16',
  'https://2gis.uz/tashkent/geo/70030076/69.2401%2C41.2995?m=69.25%2C41.31%2F16',
  'Manzil: 2gis.uz/geo/69.2401,41.2995',
])('reads the point in %s', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 41.2995, lng: 69.2401 });
});

it.each([
  '41.2995',
  '41,69',
  'Navoiy ko‘chasi, 12',
  'https://maps.app.goo.gl/Ab12Cd34',
  'https://yandex.uz/maps/-/CDabcd%2',
  'https://yandex.uz/maps/?ll=69.25,41.31&rtext=41.32,69.26~41.2995,69.2401',
  'https://example.com/?ll=69.2401,41.2995',
])('finds no point in %s', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});
