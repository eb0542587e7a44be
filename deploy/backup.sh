#!/usr/bin/env bash
# Writes the database and the media files to a new subdirectory of OUTPUT_DIRECTORY, and deletes expired ones.
set -euo pipefail
umask 077

readonly RETENTION_DAYS=7
output_directory=${1:?usage: backup.sh OUTPUT_DIRECTORY}
backup_directory="$output_directory/cinque-$(date -u +%Y%m%dT%H%M%SZ)"
source "$(dirname "$0")/../.env"

mkdir -p "$backup_directory.partial"
# The database comes first, so the archive also holds every file that was uploaded during the dump.
pg_dump --format=custom --no-unlogged-table-data --file="$backup_directory.partial/database.dump" "$DATABASE_URL"
# GNU tar exits with status 1 when a directory changes while it is read.
tar --create --file="$backup_directory.partial/media.tar" --directory="$MEDIA_DIRECTORY" . || [ $? -eq 1 ]
mv "$backup_directory.partial" "$backup_directory"

find "$output_directory" -mindepth 1 -maxdepth 1 -name 'cinque-*' -mtime "+$((RETENTION_DAYS - 1))" -exec rm -r {} +
echo "$backup_directory"
