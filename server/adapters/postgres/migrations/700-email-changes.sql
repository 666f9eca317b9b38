-- The address that a code confirms. It reaches `users` only when the code is used.
ALTER TABLE codes ADD new_email text;
