#!/usr/bin/env bash
# Runs Schemathesis against a new zur-dev on loopback, as three of the demo users.
# Usage: fuzz-api.sh [Schemathesis options]. Needs `schemathesis`, curl and jq on PATH.
set -euo pipefail

cd "$(dirname "$0")/.."
cargo build --locked --workspace --bin zur-dev
schema_path=$PWD/openapi.json
work_directory=$(mktemp -d)

target/debug/zur-dev --port 0 --data-directory "$work_directory/data" >"$work_directory/output" &
server_pid=$!
trap 'kill $server_pid; wait $server_pid; rm -r "$work_directory"' EXIT
cd "$work_directory"
until base_url=$(grep -om1 'http://.*' output); do
  kill -0 $server_pid
  sleep 0.2
done

post_json() {
  curl --fail --silent --header 'Content-Type: application/json' --data "$2" "$base_url$1"
}

get_access_token() {
  post_json /auth/request-code "{\"phone\": \"$1\"}" >/dev/null
  local code
  code=$(curl --fail --silent "$base_url/dev/sms?phone=$1" | jq -r .code)
  post_json /auth/verify "{\"phone\": \"$1\", \"code\": \"$code\", \"device\": \"Fuzzer\"}" |
    jq -r .accessToken
}

run_schemathesis() {
  schemathesis run "$schema_path" --url "$base_url" \
    --header "Authorization: Bearer $(get_access_token "$1")" \
    --checks not_a_server_error,status_code_conformance,content_type_conformance,response_schema_conformance \
    --max-examples 25 "${@:2}"
}

# A member, an organizer and a reviewer. revokeSession runs apart, since it can sign the run out.
exit_status=0
for phone in 0911000001 0911000002 0911000003; do
  run_schemathesis $phone --exclude-operation-id revokeSession "$@" || exit_status=1
done
run_schemathesis 0911000001 --include-operation-id revokeSession --phases coverage,fuzzing || exit_status=1
curl --fail --silent "$base_url/dev/audit" | jq --exit-status '.violations == []' || exit_status=1
exit $exit_status
