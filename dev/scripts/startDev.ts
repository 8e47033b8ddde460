import concurrently from 'concurrently';

const apiHost = process.env.HOST ?? '127.0.0.1';
const apiPort = process.env.PORT ?? '8000';
const metroPort = process.env.METRO_PORT ?? '8081';

console.log(`Browser preview: http://localhost:${metroPort}  (sample business: add ?case=cafe)`);

// Expo keeps the terminal, for its QR code and its keys. The app works without the server, so it outlives it.
const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev:server', prefixColor: 'cyan' },
    {
      name: 'app',
      command: `npx expo start --dev-client --scheme maksab --port ${metroPort}`,
      cwd: 'dev',
      env: { EXPO_PUBLIC_API_URL: `http://${apiHost}:${apiPort}` },
      raw: true,
    },
  ],
  { successCondition: 'command-app' },
);

result.catch(() => {
  process.exitCode = 1;
});
