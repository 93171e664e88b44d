#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL on loopback.
# If the variable is already set, that server is used. Otherwise TEST_POSTGRES_CTL runs its pg_ctl.
# POSTGRES_OPTIONS adds options to the server's command line.
set -euo pipefail
[ -z "${TEST_DATABASE_URL:-}" ] || exec "$@"

bin=${POSTGRES_BIN:-$(ls -d /usr/lib/postgresql/*/bin 2>/dev/null | sort -V | tail -n 1 || true)}
[ -n "$bin" ] || bin=$(dirname "$(command -v pg_ctl || echo .)")
[ -x "$bin/pg_ctl" ] || { echo 'PostgreSQL 15 or later is needed. Install it, or set POSTGRES_BIN or TEST_DATABASE_URL.' >&2; exit 1; }

dir=$(mktemp -d)
port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close(); })")
owner=()
# PostgreSQL refuses to run as root.
if [ "$(id -u)" = 0 ]; then
  chown postgres "$dir"
  owner=(runuser -u postgres --)
fi
postgres_tool() { (cd "$dir" && ${owner[@]+"${owner[@]}"} "$bin/$1" -D "$dir/data" "${@:2}" >/dev/null); }
trap 'postgres_tool pg_ctl -m immediate stop || true; rm -rf "$dir"' EXIT

postgres_tool initdb -U postgres -A trust -E UTF8 --locale=C --no-sync
printf -v TEST_POSTGRES_CTL '%q ' ${owner[@]+"${owner[@]}"} "$bin/pg_ctl" -D "$dir/data" -s -w -l "$dir/log" \
  -o "-p $port -h 127.0.0.1 -k $dir -c max_connections=300 ${POSTGRES_OPTIONS:-}"
export TEST_POSTGRES_CTL="cd $dir && $TEST_POSTGRES_CTL"
bash -c "$TEST_POSTGRES_CTL start"
TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres" "$@"
