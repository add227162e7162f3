"""What showings and offers have in common, and the effects that span them."""
