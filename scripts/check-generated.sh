#!/bin/sh
# Regenerates the OpenAPI file and its TypeScript types, and fails if that changed them.
set -eu

get_checksums() {
  cksum server/openapi.json src/api/generated/schema.ts
}

previous_checksums=$(get_checksums)
npm run --silent generate:api
if [ "$(get_checksums)" != "$previous_checksums" ]; then
  echo "server/openapi.json or src/api/generated/schema.ts was out of date and has been regenerated: commit it." >&2
  exit 1
fi
