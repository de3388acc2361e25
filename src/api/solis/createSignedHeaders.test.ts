import { createSignedHeaders } from './createSignedHeaders';

it('matches the digest and signature that OpenSSL computes', () => {
  const headers = createSignedHeaders({
    keyId: '1300000000000000042',
    keySecret: '0123456789abcdef0123456789abcdef',
    path: '/v1/api/stationDetail',
    body: '{"id":"1298491919400000123"}',
    timeMs: Date.parse('2027-01-08T09:05:03Z'),
  });

  expect(headers).toEqual({
    'Content-MD5': '/8OSgR64qJHcLFYzXLOlRg==',
    'Content-Type': 'application/json',
    Date: 'Fri, 08 Jan 2027 09:05:03 GMT',
    Authorization: 'API 1300000000000000042:dkEb6N4dN5J4e4kStPsrQn3goaU=',
  });
});
