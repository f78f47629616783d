-- name: GetFolder :one
SELECT * FROM folders WHERE tenant_id = @tenant_id AND id = @id;

-- name: ListFoldersByID :many
SELECT * FROM folders WHERE tenant_id = @tenant_id AND id = ANY (@ids::uuid[]);

-- name: GetSubtreeDepth :one
SELECT max(cardinality(path))::integer FROM folders WHERE tenant_id = @tenant_id AND @id::uuid = ANY (path);

-- name: InsertFolder :one
INSERT INTO folders (tenant_id, id, parent_id, path, name, updated_at)
VALUES (@tenant_id, @id, @parent_id, @path, @name, @changed_at)
RETURNING *;

-- name: UpdateFolder :one
UPDATE folders SET parent_id = @parent_id, name = @name, revision = revision + 1, updated_at = @changed_at
WHERE tenant_id = @tenant_id AND id = @id
RETURNING *;

-- name: UpdateSubtreePaths :exec
UPDATE folders SET path = @parent_path::uuid[] || path[array_position(path, @id::uuid):]
WHERE tenant_id = @tenant_id AND @id::uuid = ANY (path);

-- name: ListSubtreeFileIDs :many
SELECT f.id FROM files f JOIN folders d ON d.tenant_id = f.tenant_id AND d.id = f.folder_id
WHERE f.tenant_id = @tenant_id AND @folder_id::uuid = ANY (d.path);

-- name: DeleteSubtree :many
DELETE FROM folders WHERE tenant_id = @tenant_id AND @id::uuid = ANY (path) RETURNING id;

-- name: GetFile :one
SELECT * FROM files WHERE tenant_id = @tenant_id AND id = @id;

-- name: ListFilesByID :many
SELECT * FROM files WHERE tenant_id = @tenant_id AND id = ANY (@ids::uuid[]);

-- name: InsertFile :one
INSERT INTO files (tenant_id, id, folder_id, name, mime, size_bytes, blob_id, updated_at)
VALUES (@tenant_id, @id, @folder_id, @name, @mime, @size_bytes, @blob_id, @changed_at)
RETURNING *;

-- name: UpdateFile :one
UPDATE files
SET folder_id = @folder_id, name = @name, mime = @mime, size_bytes = @size_bytes, blob_id = @blob_id,
    version = @version, revision = revision + 1, updated_at = @changed_at
WHERE tenant_id = @tenant_id AND id = @id
RETURNING *;

-- name: DeleteFile :exec
DELETE FROM files WHERE tenant_id = @tenant_id AND id = @id;
