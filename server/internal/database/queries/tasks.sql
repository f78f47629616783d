-- name: GetTask :one
SELECT * FROM tasks WHERE tenant_id = @tenant_id AND id = @id;

-- name: ListTasksByID :many
SELECT sqlc.embed(t), u.display_name AS assignee_name
FROM tasks t JOIN users u ON u.id = t.assignee_id
WHERE t.tenant_id = @tenant_id AND t.id = ANY (@ids::uuid[]);

-- name: ListAssignees :many
SELECT u.id, u.display_name
FROM user_access a JOIN users u ON u.id = a.user_id
WHERE a.tenant_id = @tenant_id AND a.target_type = 'form' AND a.target_id = @form_id AND a.level IS NOT NULL AND u.active
ORDER BY u.display_name, u.id;

-- name: InsertTask :exec
INSERT INTO tasks (tenant_id, id, form_id, assignee_id, due_date, due_time, payload, created_at, updated_at)
VALUES (@tenant_id, @id, @form_id, @assignee_id, @due_date, @due_time, @payload, @changed_at, @changed_at);

-- name: UpdateTask :exec
UPDATE tasks
SET assignee_id = @assignee_id, former_assignee_ids = @former_assignee_ids, due_date = @due_date,
    due_time = @due_time, payload = @payload, status = @status, submission_id = @submission_id,
    completed_at = @completed_at, revision = revision + 1, updated_at = @changed_at
WHERE tenant_id = @tenant_id AND id = @id;
