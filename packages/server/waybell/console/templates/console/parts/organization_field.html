<input type="hidden" name="organization" value="{{ organization.pk }}">
