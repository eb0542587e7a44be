// A symbolic link, so that a reload starts the release that it then points to.
const RELEASE_DIRECTORY = '/srv/cinque/current';

module.exports = {
  apps: [
    {
      name: 'cinque',
      cwd: RELEASE_DIRECTORY,
      script: 'server/dist/main.js',
      node_args: `--env-file=${RELEASE_DIRECTORY}/.env`,
      env: { NODE_ENV: 'production' },
      // The processes share one port. Sockets use only the WebSocket transport, so they need no sticky sessions.
      exec_mode: 'cluster',
      instances: 2,
      // A process listens after its migrations and, on the first start, after loading the cities.
      listen_timeout: 120_000,
      // A stopping process waits up to 30 s for its jobs.
      kill_timeout: 45_000,
      exp_backoff_restart_delay: 500,
    },
  ],
};
