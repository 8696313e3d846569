#!/usr/bin/env bash
# Restores a backup into the empty database at DATABASE_URL and into PHOTO_DIRECTORY.
# If the database already has Ataba's tables, it fails and changes nothing.
set -euo pipefail

backup_directory="${1:?usage: restore.sh BACKUP_DIRECTORY}"

pg_restore --single-transaction --no-owner --no-privileges --dbname="$DATABASE_URL" "$backup_directory/database.dump"
mkdir -p "$PHOTO_DIRECTORY"
cp -R "$backup_directory/photos/." "$PHOTO_DIRECTORY"
