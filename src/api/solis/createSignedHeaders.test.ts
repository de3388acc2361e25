import { createSignedHeaders } from './createSignedHeaders';

it('matches the digest and signature that OpenSSL computes', () => {
  const headers = createSignedHeaders({
    keyId: 'example-key-id',
    keySecret: 'example-key-secret',
    path: '/v1/api/stationDetail',
    body: '{"id":"1000000000000000007"}',
    timeMs: Date.parse('2026-03-04T07:08:09Z'),
  });

  expect(headers).toEqual({
    'Content-MD5': 'kjOtkzHE4WtwmJCQC32Pig==',
    'Content-Type': 'application/json',
    Date: 'Wed, 04 Mar 2026 07:08:09 GMT',
    Authorization: 'API example-key-id:bUasH0MJZanKnf7V4yNFapH0PJw=',
  });
});
