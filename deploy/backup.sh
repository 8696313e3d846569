#!/usr/bin/env bash
# Saves DATABASE_URL and PHOTO_DIRECTORY into a new directory below OUTPUT_DIRECTORY, and prints its path.
set -euo pipefail
umask 077

# A deletion runs after 7 days, so this keeps a deleted user's data within the promised 30.
retention_days=14
output_directory="${1:?usage: backup.sh OUTPUT_DIRECTORY}"
backup_directory="$output_directory/ataba-$(date -u +%Y%m%dT%H%M%SZ)"

mkdir -p "$backup_directory.partial" "$PHOTO_DIRECTORY"
# The database goes first: photo files never change, so every photo that the dump names is then on disk.
pg_dump --format=custom --file="$backup_directory.partial/database.dump" "$DATABASE_URL"
cp -R "$PHOTO_DIRECTORY/." "$backup_directory.partial/photos"
mv "$backup_directory.partial" "$backup_directory"

find "$output_directory" -mindepth 1 -maxdepth 1 -name 'ataba-*' -mtime "+$retention_days" -exec rm -r {} +
echo "$backup_directory"
