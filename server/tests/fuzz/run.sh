#!/usr/bin/env bash
# Runs Schemathesis against a new zur-dev on loopback, as three of the demo users.
# Usage: run.sh [Schemathesis options]. Needs `schemathesis`, curl and jq on PATH.
set -euo pipefail

cd "$(dirname "$0")/../.."
cargo build --locked --workspace --bin zur-dev
schema_path=$PWD/openapi.json
work_directory=$(mktemp -d)
cp tests/fuzz/schemathesis.toml "$work_directory"

target/debug/zur-dev --port 0 --data-directory "$work_directory/data" >"$work_directory/output" &
server_pid=$!
trap 'kill $server_pid; wait $server_pid; rm -r "$work_directory"' EXIT
cd "$work_directory"
until base_url=$(grep -som1 'http://.*' output); do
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

# Prints, as quoted strings, what the jq filter $1 selects from each item of the lists $2...
list_values() {
  for path in "${@:2}"; do
    curl --silent --header "$authorization" "$base_url$path" | jq ".items[]? | $1 | strings"
  done
  # A dictionary cannot be empty.
  echo '"00000000-0000-0000-0000-000000000000"'
}

write_dictionaries() {
  local group_paths
  group_paths=$(list_values '"/groups/" + .id' /groups | jq -r 'select(startswith("/"))')
  list_values .id /groups /groups/discover /review/groups >groups.dict
  list_values .joinCode /groups >codes.dict
  list_values .id $(printf '%s/memberships ' $group_paths) >memberships.dict
  list_values .id $(printf '%s/rounds ' $group_paths) >rounds.dict
  list_values .id /dues >dues.dict
  list_values 'select(.kind == "payment").id' /ledger >payments.dict
  list_values .receiptId /ledger >receipts.dict
  list_values .id /payouts /review/payouts >payouts.dict
  list_values .id /notifications >notifications.dict
  jq --null-input 'now + 86400 * (0, 2, 30) | strftime("%Y-%m-%d")' >dates.dict
}

run_schemathesis() {
  authorization="Authorization: Bearer $(get_access_token "$1")"
  write_dictionaries
  schemathesis run "$schema_path" --url "$base_url" --header "$authorization" \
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
